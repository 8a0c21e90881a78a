/** Downloads `url` to `path` unless that exists. An interrupted download leaves no file at `path`. */
export async function downloadMissingFile(fileSystem, {url, path, headers}) {
  if (await fileSystem.exists(path)) {
    return;
  }
  const partialPath = `${path}.partial`;
  try {
    const {statusCode} = await fileSystem.download({
      url,
      path: partialPath,
      headers,
    });
    if (statusCode !== 200) {
      throw new Error(`Download of ${url} failed with status ${statusCode}`);
    }
    await fileSystem.move(partialPath, path);
  } finally {
    await fileSystem.remove(partialPath);
  }
}

/** Deletes the files of `directory`, whole or partial, whose names `listedNames` lacks. */
export async function deleteUnlistedFiles(fileSystem, directory, listedNames) {
  const names = await fileSystem.listNames(directory);
  const unlistedNames = names.filter(
    name => !listedNames.has(name.replace(/\.partial$/, '')),
  );
  await Promise.all(
    unlistedNames.map(name => fileSystem.remove(`${directory}/${name}`)),
  );
}
