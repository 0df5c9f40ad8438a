/** Korean order, with 장위3 before 장위10. Making a collator is slow in Hermes. */
export const compareNames = new Intl.Collator('ko', {numeric: true}).compare;
