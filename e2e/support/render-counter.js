/** Runs in the page. React reports each commit to this hook, Skia's own React tree included. */
function installRenderCounter() {
  const PERFORMED_WORK_FLAG = 1;
  const COMPONENT_TAGS = [0, 1, 11, 15];
  window.renderCounts = { commitCount: 0, componentCount: 0, fieldCount: 0 };

  function countFiber(fiber) {
    // eslint-disable-next-line no-bitwise
    if (COMPONENT_TAGS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK_FLAG) {
      window.renderCounts.componentCount++;
      window.renderCounts.fieldCount += fiber.memoizedProps.widget ? 1 : 0;
    }
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        countFiber(child);
      }
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId, root) {
      window.renderCounts.commitCount++;
      countFiber(root.current);
    },
  };
}

/**
 * Relaunches the app and resolves with countRenders(action). That resolves with the React commits,
 * component renders and renders of a field's drawn value that happened during action.
 */
export async function launchWithRenderCounter(phone) {
  await phone.page.addInitScript(installRenderCounter);
  await phone.launchApp();
  const readCounts = () => phone.page.evaluate(() => window.renderCounts);
  return async function countRenders(action) {
    const initialCounts = await readCounts();
    await action();
    const entries = Object.entries(await readCounts());
    return Object.fromEntries(entries.map(([name, count]) => [name, count - initialCounts[name]]));
  };
}
