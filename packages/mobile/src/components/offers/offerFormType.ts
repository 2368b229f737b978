import type { UseFormReturn } from 'react-hook-form';

import type { OfferFormValues, OfferTerms } from '@/domain/offers/offerForm';

export type OfferForm = UseFormReturn<OfferFormValues, unknown, OfferTerms>;
