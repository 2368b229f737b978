import { PipelineScreen } from '@/components/pipeline/PipelineScreen';

export default function PipelineRoute() {
    return <PipelineScreen />;
}
