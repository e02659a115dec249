export const ALWAYS_ON_DUTY = {
  slots: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startMin: 0, endMin: 1440 })),
};

export async function filterByPlace(phone, typed, name) {
  await phone.tap('Filters', /^County and city/);
  await phone.pickPlace(typed, name);
  await phone.tap('Apply');
}

/** A card's badge can have the same words as a chip. */
export const toggle = (phone, name) => phone.page.getByRole('checkbox', { name }).click();
