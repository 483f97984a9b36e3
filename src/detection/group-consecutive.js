/** Splits items wherever isContinued(previousItem, item) is false. */
export function groupConsecutive(items, isContinued) {
  const groups = [];
  items.forEach((item, index) => {
    if (index > 0 && isContinued(items[index - 1], item)) {
      groups[groups.length - 1].push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}
