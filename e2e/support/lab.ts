const LAB = {
  name: { ar: 'مختبر الأمل', en: 'Hope Lab' },
  category: 'lab',
  acceptsQueue: true,
};

/** A lab whose first numbers have gone to people without the app. */
export async function labWithLine(standIn, waiting = 0) {
  const { venue, staff } = await standIn.registerVenue(LAB);
  for (let given = 0; given < waiting; given++)
    await staff.post('/staff/queue/give');

  return {
    venue,
    staff,
    queuePage: `/venues/${venue.id}/queue`,
    takeNumber: (person) => person.post(`/queue/${venue.id}/take`),
    callNext: () => staff.post('/staff/queue/call-next'),
  };
}

export const myNumber = (page) =>
  page.getByRole('status').filter({ hasText: /Your number|رقمك/ });
