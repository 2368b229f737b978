import { useState } from 'react';

import { findCurrentBatchItem } from '@/domain/outreach/batch';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectOutreachBatch } from '@/state/outreach/outreachSelectors';

import { BatchSetup } from './BatchSetup';
import { BatchStep } from './BatchStep';
import { BatchSummary } from './BatchSummary';

interface BatchScreenProps {
    /** The schools of a new batch. When empty, an unfinished batch resumes. */
    programIds: readonly string[];
    /** The template to preselect. */
    templateId?: string;
}

export function BatchScreen({ programIds, templateId }: BatchScreenProps) {
    const batch = useAppSelector(selectOutreachBatch);
    const item = batch && findCurrentBatchItem(batch);
    const [isStarted, setIsStarted] = useState(item !== null && programIds.length === 0);

    if (!isStarted || !batch)
        return <BatchSetup programIds={programIds} initialTemplateId={templateId} onStarted={() => setIsStarted(true)} />;
    // The key gives each school its own composer, so that no text carries over to the next.
    return item ? <BatchStep key={item.programId} batch={batch} item={item} /> : <BatchSummary batch={batch} />;
}
