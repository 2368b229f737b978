import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { FieldIllustration } from '@/components/common/FieldIllustration';
import { ListGroup } from '@/components/common/ListGroup';
import { Row } from '@/components/common/Row';
import { TextLink } from '@/components/common/TextLink';
import { MODE_OPTIONS } from '@/components/profile/modeOptions';
import type { PlayerMode } from '@/domain/profile/choices';
import { useAppDispatch } from '@/hooks/useAppStore';
import { signOut } from '@/state/session/sessionThunks';

interface ModeStepProps {
    accountEmail: string;
    mode: PlayerMode;
    onChange: (mode: PlayerMode) => void;
}

export function ModeStep({ accountEmail, mode, onChange }: ModeStepProps) {
    const dispatch = useAppDispatch();
    return (
        <>
            <ListGroup role="radiogroup" aria-label="Mode">
                {MODE_OPTIONS.map(({ value, label, description, icon }) => (
                    <ChoiceRow
                        key={value}
                        title={label}
                        subtitle={description}
                        icon={icon}
                        isSelected={value === mode}
                        onPress={() => onChange(value)}
                    />
                ))}
            </ListGroup>
            <View style={styles.illustration}>
                <FieldIllustration />
            </View>
            <Row justify="center">
                <AppText variant="caption" color="muted" numberOfLines={1} style={styles.account}>
                    {accountEmail || 'Signed in with Apple'}
                </AppText>
                <TextLink label="Sign out" onPress={() => dispatch(signOut())} />
            </Row>
        </>
    );
}

const styles = StyleSheet.create({
    illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    account: { flexShrink: 1 },
});
