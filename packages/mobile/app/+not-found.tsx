import { NotFoundScreen } from '@/components/common/NotFoundScreen';

export default function NotFoundRoute() {
    return <NotFoundScreen />;
}
