import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { documents } from '../../src/device/documents';
import { files } from '../../src/device/files';
import { photos } from '../../src/device/photos';

// expo-file-system needs none: its own mock is a file system in memory.
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function temporaryFile(name, content) {
  const file = new File(Paths.cache, name);
  file.writeSync(content);
  return file.uri;
}

beforeEach(() => jest.clearAllMocks());

describe('kept files', () => {
  const keep = (name, content = 'rug') => files.keep(temporaryFile('new.jpg', content), name);

  afterEach(() => files.removeAll());

  test('leave the cache for the documents folder', async () => {
    await keep('rug.jpg');
    expect(new File(Paths.cache, 'new.jpg').exists).toBe(false);
    expect(await new File(Paths.document, 'kept', 'rug.jpg').text()).toBe('rug');
  });

  test('replace an earlier one of the same name', async () => {
    await keep('rug.jpg', 'first');
    await keep('rug.jpg', 'second');
    expect(await new File(files.uriOf('rug.jpg')).text()).toBe('second');
  });

  test('are uploaded from where they lie', async () => {
    expect(await files.asFormPart('rug.jpg')).toEqual({
      uri: `${Paths.document.uri}kept/rug.jpg`,
      name: 'rug.jpg',
      type: 'image/jpeg',
    });
  });

  test('are removed one at a time', async () => {
    await keep('rug.jpg');
    await keep('bowl.jpg');
    files.remove('rug.jpg');
    expect([files.exists('rug.jpg'), files.exists('bowl.jpg')]).toEqual([false, true]);
  });

  test('are removed all together', async () => {
    await keep('rug.jpg');
    files.removeAll();
    expect(files.exists('rug.jpg')).toBe(false);
  });

  test('can be removed when they are already gone', () => {
    expect(() => files.remove('rug.jpg')).not.toThrow();
  });
});

describe('documents', () => {
  function userPicksFolder(name) {
    const folder = new Directory(Paths.document, name);
    folder.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
    return folder;
  }

  test('read a font from its unpacked copy, since Android bundles it as a resource', async () => {
    const unpacked = { uri: 'amiri_700bold', localUri: temporaryFile('amiri.ttf', 'font') };
    Asset.fromModule.mockReturnValue({ downloadAsync: async () => unpacked });
    expect(await documents.readFont(1)).toBe(btoa('font'));
  });

  test('print on A4, whatever the phone’s text size', async () => {
    printToFileAsync.mockResolvedValue({ uri: 'file:///print.pdf' });
    expect(await documents.printToPdf('<p>')).toBe('file:///print.pdf');
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>',
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  test('download under their own name to the folder that the user picks', async () => {
    const folder = userPicksFolder('accounts');
    expect(await documents.download(temporaryFile('YD-12.pdf', 'valid'))).toBe(true);
    expect(await new File(folder, 'YD-12.pdf').text()).toBe('valid');
  });

  test('download over an earlier copy', async () => {
    const folder = userPicksFolder('reports');
    await documents.download(temporaryFile('YD-12.pdf', 'valid'));
    await documents.download(temporaryFile('YD-12.pdf', 'void'));
    expect(await new File(folder, 'YD-12.pdf').text()).toBe('void');
  });

  test('do not download when the user picks no folder', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('Cancelled'));
    expect(await documents.download(temporaryFile('YD-12.pdf', 'valid'))).toBe(false);
  });
});

describe('photos', () => {
  const area = { originX: 10, originY: 20, width: 1500, height: 2000 };
  const image = {
    saveAsync: jest.fn(async () => ({
      uri: temporaryFile('saved.jpg', '12345'),
      width: 1200,
      height: 1600,
    })),
    release: jest.fn(),
  };
  const edits = {
    rotate: jest.fn().mockReturnThis(),
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };

  beforeEach(() => ImageManipulator.manipulate.mockReturnValue(edits));

  test('come from the library by their address', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///rug.heic' }],
    });
    expect(await photos.pickFromLibrary()).toBe('file:///rug.heic');
  });

  test('do not come from a library that the user closed', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pickFromLibrary()).toBeNull();
  });

  test('are never decoded at a camera’s full size', async () => {
    await photos.turn('file:///rug.heic', 0);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///rug.heic', {
      maxWidth: 3200,
      maxHeight: 3200,
    });
  });

  test('are cropped into a JPEG of the width and quality asked for', async () => {
    await photos.crop('file:///rug.jpg', area, { width: 1200, quality: 0.75 });
    expect(edits.crop).toHaveBeenCalledWith(area);
    expect(edits.resize).toHaveBeenCalledWith({ width: 1200 });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.75 });
  });

  test('are measured as they were saved', async () => {
    expect(await photos.turn('file:///rug.jpg', 90)).toMatchObject({
      width: 1200,
      height: 1600,
      bytes: 5,
    });
  });

  test('give their memory back once saved', async () => {
    await photos.turn('file:///rug.jpg', 90);
    expect(edits.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalled();
  });
});
