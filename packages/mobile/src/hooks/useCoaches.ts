import { useMemo } from 'react';

import { listCoaches, type Coach } from '@/domain/coaches';
import { selectCustomStaffMembers } from '@/state/records/recordSelectors';

import { useAppSelector } from './useAppStore';
import { useProgram } from './useProgram';

export function useCoaches(programId: string | null): Coach[] {
    const staff = useProgram(programId).program?.staff;
    const allCustomStaff = useAppSelector(selectCustomStaffMembers);

    return useMemo(() => {
        const customStaff = allCustomStaff.filter((member) => member.programId === programId);
        return listCoaches(staff ?? [], customStaff);
    }, [allCustomStaff, programId, staff]);
}
