/**
 * Stand-ins for the imagePicker and documentPicker adapters. `chooseFile(accept)` resolves with a
 * File or null, and `createUri` turns a File into an image source.
 */
export function createFakePickers({chooseFile, createUri}) {
  return {
    imagePicker: {
      async pickImage() {
        const file = await chooseFile('image/*');
        return file && {uri: await createUri(file)};
      },
    },
    documentPicker: {
      async pickFile() {
        const file = await chooseFile('');
        return (
          file && {name: file.name, byteCount: file.size, uploadPart: file}
        );
      },
    },
  };
}
