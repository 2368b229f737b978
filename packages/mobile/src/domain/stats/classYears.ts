/** `singular` is also the key of the class in the API's `classCounts`. */
export const CLASS_YEARS = {
    Fr: { singular: 'freshman', plural: 'freshmen' },
    So: { singular: 'sophomore', plural: 'sophomores' },
    Jr: { singular: 'junior', plural: 'juniors' },
    Sr: { singular: 'senior', plural: 'seniors' },
} as const;
