import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import cases from '../fixtures/worked.json';
import { byId, launch, shows, tap, wipePhone } from '../support/phone';
import { recordOf, sqliteRepository } from '../support/records';

const mockMoves = [];
const mockFiles = {};
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({
    uri: 'file:///cache/Print/1f3a.pdf',
  })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    write(text) {
      mockFiles[this.uri] = text;
    }
    async move(to, options) {
      mockMoves.push([this.uri, to.uri, options]);
    }
  },
}));

beforeEach(async () => {
  jest.clearAllMocks();
  await wipePhone();
  const saved = {
    ...cases.find(({ name }) => name === 'acceptance 4'),
    title: 'Ramp "C" / lift 2',
  };
  await (await sqliteRepository()).save(recordOf('a', saved), 'none');
  await launch('/yield?id=a');
});

test('acceptance 10: PDF prints a Letter page, names it and opens the share sheet', async () => {
  await tap('pdf');
  const named = 'file:///cache/Ramp C lift 2 2027-01-06.pdf';
  expect(printToFileAsync.mock.calls).toMatchObject([
    [
      {
        width: 612,
        height: 792,
        html: expect.stringMatching(
          /156\.00 tons.*does not decide contract acceptance/s
        ),
      },
    ],
  ]);
  expect(mockMoves).toEqual([
    ['file:///cache/Print/1f3a.pdf', named, { overwrite: true }],
  ]);
  expect(shareAsync).toHaveBeenCalledWith(
    named,
    expect.objectContaining({ mimeType: 'application/pdf' })
  );
  expect(shows('toast')).toBe(false);
});

test('a failed PDF offers the text instead, and cancelling that is no error', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: Share.dismissedAction });
  printToFileAsync.mockRejectedValueOnce(new Error('no space'));
  await tap('pdf');
  expect(byId('toast')).toHaveTextContent(/Could not make the PDF/);
  await tap('toast-action');
  expect(share.mock.calls[0][0].message).toMatch(
    /Yield: 100\.0 %.*DISCLAIMER/s
  );
  expect(shows('toast')).toBe(false);
});

test('the preview copies the report that it shows', async () => {
  await tap('more-hand-over', 'report');
  expect(byId('report-text')).toHaveTextContent(/Net placed: 156\.00 tons/);
  await tap('copy');
  expect(setStringAsync.mock.calls[0][0]).toMatch(
    /^Ramp "C" \/ lift 2 · Jan 6, 2027\n.*Net placed: 156\.00 tons/s
  );
  expect(byId('toast')).toHaveTextContent('Report copied');
});

test('CSV writes a named file and opens the share sheet', async () => {
  await tap('more-hand-over', 'share-csv');
  const named = 'file:///cache/Ramp C lift 2 Stretches 2027-01-06.csv';
  expect(mockFiles[named]).toContain(
    ',1333.333333,156.00,156.00,234.0,234.0,100.0,'
  );
  expect(shareAsync).toHaveBeenCalledWith(
    named,
    expect.objectContaining({ mimeType: 'text/csv' })
  );
});
