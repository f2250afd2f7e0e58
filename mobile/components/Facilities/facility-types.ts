import { FACILITY_TYPE_LABELS, facilityTypeSchema } from '@detention/core';

export const TYPE_OPTIONS = facilityTypeSchema.options.map((value) => ({ value, label: FACILITY_TYPE_LABELS[value] }));
