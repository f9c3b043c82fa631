/* Controls by their role and name. A string is the whole name, and a pattern may be part of it. */

const byRole = (role) => (page, name) =>
  page.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const field = byRole('textbox');
export const tab = byRole('tab');

/** A time, a person or a seating. */
export const choice = byRole('radio');
