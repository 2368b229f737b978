import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/common/FormScreen';
import { PortalFields } from '@/components/profile/editors/PortalFields';
import { BLANK_PROFILE } from '@/domain/profile/blankProfile';
import type { PlayerMode } from '@/domain/profile/choices';
import { onboardingSchema, portalSchema, type PortalDetails } from '@/domain/profile/formSchemas';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { trackEvent } from '@/state/analytics/analyticsThunks';
import { saveRecord } from '@/state/records/recordThunks';
import { selectAccountEmail } from '@/state/session/sessionSelectors';

import { IdentityStep } from './IdentityStep';
import { ModeStep } from './ModeStep';
import { OnboardingHeader } from './OnboardingHeader';

type Step = 'mode' | 'identity' | 'portal';

const STEP_HEADERS: Record<Step, { stepIndex: number; title: string; message: string }> = {
    mode: { stepIndex: 0, title: 'Welcome to Leadoff', message: 'Where are you in your recruiting?' },
    identity: { stepIndex: 1, title: 'About you', message: 'Coaches see this in your messages.' },
    portal: { stepIndex: 2, title: 'Your transfer', message: 'Add your dates to get a countdown.' },
};

export function OnboardingScreen() {
    const dispatch = useAppDispatch();
    const accountEmail = useAppSelector(selectAccountEmail);
    const [step, setStep] = useState<Step>('mode');
    const [mode, setMode] = useState<PlayerMode>('highSchool');
    const identityForm = useForm({
        resolver: zodResolver(onboardingSchema),
        defaultValues: { firstName: '', lastName: '', gradYear: null, hasConfirmedAge: false },
    });
    const portalForm = useForm({ resolver: zodResolver(portalSchema), defaultValues: BLANK_PROFILE });

    const handleBack = () => setStep(step === 'portal' ? 'identity' : 'mode');
    useAndroidBack(step !== 'mode', handleBack);

    // A stored profile ends the onboarding phase, so it is written once, after the last step.
    const saveProfile = (portalDetails?: PortalDetails) =>
        identityForm.handleSubmit((identity) => {
            dispatch(saveRecord('profiles', { ...BLANK_PROFILE, mode, ...identity, ...portalDetails }));
            dispatch(trackEvent('onboarding_completed'));
        })();

    const header = <OnboardingHeader {...STEP_HEADERS[step]} stepCount={mode === 'portal' ? 3 : 2} onBack={handleBack} />;

    if (step === 'mode') {
        return (
            <FormScreen key={step} header={header} footer={<Button label="Continue" onPress={() => setStep('identity')} />}>
                <ModeStep accountEmail={accountEmail} mode={mode} onChange={setMode} />
            </FormScreen>
        );
    }
    if (step === 'identity') {
        const footer =
            mode === 'portal' ? (
                <Button label="Continue" onPress={identityForm.handleSubmit(() => setStep('portal'))} />
            ) : (
                <Button label="Find programs" onPress={saveProfile} />
            );
        return (
            <FormScreen key={step} header={header} footer={footer}>
                <IdentityStep form={identityForm} mode={mode} />
            </FormScreen>
        );
    }
    return (
        <FormScreen
            key={step}
            header={header}
            footer={<Button label="Find programs" onPress={portalForm.handleSubmit(saveProfile)} />}
        >
            <PortalFields form={portalForm} />
            <Button label="Skip for now" variant="text" onPress={saveProfile} />
        </FormScreen>
    );
}
