/** The paths that operating systems and office programs leave beside real files. */
export const LITTER = /(^|[\\/])(\.|~\$|__MACOSX|Thumbs\.db$|desktop\.ini$)/i;
