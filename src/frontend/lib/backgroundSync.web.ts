/** A closed page runs nothing. Browsers sync on opening and on return. */
export function defineBackgroundSync(): void {}
