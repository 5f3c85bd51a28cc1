/** A plan as it is stored: 06:30 in London, on the morning that summer time begins. */
export const storedPlan = (values) => ({
  id: 'plan-1',
  title: 'Thames at dawn',
  placeName: 'London',
  lat: 51.5085,
  lng: -0.1257,
  timeZone: 'Europe/London',
  start: '2088-03-28T05:30:00.000Z',
  travelMin: 30,
  remind: false,
  shots: [],
  gear: [],
  paletteId: null,
  recipeIds: [],
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...values,
});
