import { Row } from '@/components/common/Row';
import { Tile } from '@/components/common/Tile';
import { CONTACT_TYPE_LABELS, CONTACT_TYPES, type ContactType } from '@/domain/pipeline/contactLogs';

import { CONTACT_ICONS } from './contactIcons';

interface ContactTypeFieldProps {
    value: ContactType;
    onChange: (type: ContactType) => void;
}

export function ContactTypeField({ value, onChange }: ContactTypeFieldProps) {
    return (
        <Row role="radiogroup" aria-label="Type of contact">
            {CONTACT_TYPES.map((type) => (
                <Tile
                    key={type}
                    role="radio"
                    icon={CONTACT_ICONS[type]}
                    label={CONTACT_TYPE_LABELS[type]}
                    isSelected={type === value}
                    onPress={() => onChange(type)}
                />
            ))}
        </Row>
    );
}
