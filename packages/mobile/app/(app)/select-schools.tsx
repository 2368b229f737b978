import { SelectSchoolsScreen } from '@/components/pipeline/SelectSchoolsScreen';

export default function SelectSchoolsRoute() {
    return <SelectSchoolsScreen />;
}
