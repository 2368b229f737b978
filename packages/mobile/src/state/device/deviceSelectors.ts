import type { RootState } from '../types';

export const selectToday = (state: RootState) => state.device.today;
export const selectIsOnline = (state: RootState) => state.device.isOnline;
export const selectIsForeground = (state: RootState) => state.device.isForeground;
export const selectHasWriteFailed = (state: RootState) => state.device.hasWriteFailed;
export const selectInstallationId = (state: RootState) => state.device.installationId;
