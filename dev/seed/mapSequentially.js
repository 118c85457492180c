/** Like `Promise.all(items.map(action))`, but in order, so that every run creates the same data. */
async function mapSequentially(items, action) {
  const results = [];
  for (const [index, item] of items.entries()) results.push(await action(item, index));
  return results;
}

module.exports = { mapSequentially };
