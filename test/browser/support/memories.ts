/** A memory for a seed. */
export const memory = (title, data = {}, scenes = undefined) => ({
  kind: 'memory',
  scenes,
  data: { title, date: '2025-06-01', authorId: 'owner', ...data },
});

/** Starts on any tab, and ends on the grid. */
export async function addMemory(phone, title, photo = undefined) {
  await phone.tap('Memories', 'Add memory');
  await phone.fill({ Title: title });
  if (photo) await phone.pick('Choose photos', photo);
  await phone.tap('Save');
  await phone.control(title).waitFor();
}
