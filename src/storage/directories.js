/** Returns the names in directory, or none if it does not exist. */
export async function listEntryNames(fileSystem, directory) {
  return (await fileSystem.hasPath(directory)) ? fileSystem.listDirectory(directory) : [];
}

/** Removes every entry of directory whose path is not in retainedPaths. */
export async function clearDirectory(fileSystem, directory, retainedPaths = []) {
  for (const name of await listEntryNames(fileSystem, directory)) {
    const path = `${directory}/${name}`;
    if (!retainedPaths.includes(path)) {
      await fileSystem.removePath(path);
    }
  }
}

/** Copies a directory that has no subdirectories. */
export async function copyDirectory(fileSystem, fromDirectory, toDirectory) {
  await fileSystem.makeDirectory(toDirectory);
  for (const name of await fileSystem.listDirectory(fromDirectory)) {
    await fileSystem.copyFile(`${fromDirectory}/${name}`, `${toDirectory}/${name}`);
  }
}

/** Removes a path that the next launch would remove anyway, so a failure is not an error. */
export async function removeTemporaryPath(fileSystem, path) {
  await Promise.allSettled([fileSystem.removePath(path)]);
}
