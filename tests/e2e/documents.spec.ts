import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { listDocuments } from '@/lib/api/generated';

import { expect, getFutureDate, test } from './support/fixtures';

const MEGABYTE = 1024 * 1024;
const pdfFile = {
  name: 'diplôme.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

/** A JPEG of about 3 MB. Noise keeps it from compressing further. */
async function createPhoto() {
  const raw = { width: 2600, height: 1520, channels: 3 } as const;
  const buffer = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg({ quality: 90 })
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

async function pickFile(page: Page, source: RegExp, file: typeof pdfFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  await (await fileChooser).setFiles(file);
}

async function addDocument(page: Page, source: RegExp, file: typeof pdfFile, type: string) {
  await page.getByRole('button', { name: 'Add a document' }).click();
  await pickFile(page, source, file);
  await page.getByRole('checkbox', { name: type }).click();
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
}

test('acceptance check 2: a 3 MB photo is uploaded as the diploma and opens in preview', async ({
  api,
  openApp,
}) => {
  const nurse = await api.signUp('professional');
  await api.saveProfile(nurse);
  const photo = await createPhoto();
  expect(photo.buffer.length).toBeGreaterThan(3 * MEGABYTE);
  const page = await openApp(nurse, '/documents');

  await addDocument(page, /Choose a photo/, photo, 'Diploma');
  await page.getByRole('button', { name: /^Diploma.*Uploaded/ }).click();

  await expect(page.getByRole('img', { name: 'Preview of Diploma' })).toHaveJSProperty(
    'naturalWidth',
    2400,
  );
  const [stored] = (await listDocuments({ client: nurse.client })).data.items;
  expect(stored!.sizeBytes).toBeLessThan(photo.buffer.length);
});

test('a failed upload succeeds on Retry, as one document', async ({ api, openApp }) => {
  const nurse = await api.createProfessional();
  const page = await openApp(nurse, '/documents');
  const isUpload = (url: URL) => url.href === `${process.env.E2E_API_URL}/documents`;
  await page.route(isUpload, (route) =>
    route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
  );
  await addDocument(page, /Pick a PDF/, pdfFile, 'Licence');
  const retry = page.getByRole('button', { name: 'Retry', exact: true });
  await expect(retry).toBeVisible();
  await page.unroute(isUpload);

  await retry.click();

  await expect(page.getByRole('button', { name: /^Licence.*Uploaded/ })).toHaveCount(1);
});

test('a PDF over 10 MB is refused before the upload', async ({ api, openApp }) => {
  const page = await openApp(await api.createProfessional(), '/documents');
  await page.getByRole('button', { name: 'Add a document' }).click();
  await pickFile(page, /Pick a PDF/, { ...pdfFile, buffer: Buffer.alloc(10 * MEGABYTE + 1) });
  await expect(page.getByRole('alert')).toContainText('larger than 10 MB');
});

test('a file that only has a PDF name is refused with the reason', async ({ api, openApp }) => {
  const page = await openApp(await api.createProfessional(), '/documents');
  await addDocument(page, /Pick a PDF/, { ...pdfFile, buffer: Buffer.from('plain text') }, 'Other');
  await expect(page.getByText('Only PDF, JPEG and PNG files are accepted.')).toBeVisible();
});

test('Replace swaps an expired document for a current one', async ({ api, openApp }) => {
  const nurse = await api.createProfessional();
  await api.uploadDocument(nurse, { type: 'vaccination', expiresOn: getFutureDate(-2) });
  const page = await openApp(nurse, '/documents');
  await expect(page.getByRole('button', { name: /^Vaccination.*Expired/ })).toBeVisible();

  await page.getByRole('button', { name: 'Replace' }).click();
  await pickFile(page, /Pick a PDF/, pdfFile);
  await page.getByLabel('Expiry date (optional)').fill(getFutureDate(400));
  await page.getByRole('button', { name: 'Upload', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Vaccination/ })).toHaveText([
    /Expires .*Uploaded/,
  ]);
});

test('a document is deleted after confirmation', async ({ api, openApp }) => {
  const page = await openApp(await api.createProfessional(), '/documents');
  await page.getByRole('button', { name: 'Delete Diploma' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'No documents yet' })).toBeVisible();
});

test("a manager's preview appears in Who opened my documents", async ({ api, openApp }) => {
  const manager = await api.createManager();
  const nurse = await api.createMember(manager);
  const { id } = await api.uploadDocument(nurse, { type: 'id_card' });
  const managerPage = await openApp(manager, `/document/${id}?type=id_card`);
  await expect(managerPage.getByRole('img', { name: 'Preview of ID card' })).toBeVisible();

  const page = await openApp(nurse, '/document-accesses');

  await expect(page.getByRole('main')).toContainText(/Clinique des Cèdres\s*ID card/);
});

test('a manager outside the network cannot preview a document', async ({ api, openApp }) => {
  const { id } = await api.uploadDocument(await api.createProfessional());
  const page = await openApp(await api.createManager(), `/document/${id}`);
  await expect(page.getByText('This is no longer available.')).toBeVisible();
});

test('the first document leads on to joining an institution', async ({ api, openApp }) => {
  const page = await openApp(await api.createProfessional(), '/documents');
  await page.getByRole('button', { name: 'Join an institution' }).click();
  await expect(page.getByRole('tab', { name: 'Networks' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
