import type { PreviewOptions } from '../../../dev/preview/previewOptions';
import type { Scenario, ScenarioContext } from '../scenario';

const CHURCH_ID = 'saint-george-sarba';
const REPORT_OPTIONS: PreviewOptions = {
  screen: { name: 'Report', params: { churchId: CHURCH_ID } },
};

function createOptions(churchId = CHURCH_ID): PreviewOptions {
  return { screen: { name: 'ChurchDetail', params: { churchId } } };
}

function sendReport({ page, t }: ScenarioContext): Promise<void> {
  return page.getByRole('button', { name: t('church.report.send') }).click();
}

export const scenarios: Scenario[] = [
  { name: 'detail', options: createOptions() },
  { name: 'whole-week', options: createOptions(), height: 2200 },
  {
    name: 'scrolled',
    options: createOptions(),
    run: ({ page, t }) =>
      page.getByText(t('church.report.linkHint')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'real-server',
    options: { server: 'real' },
    async run({ page, t }) {
      // The rows are sorted again when their routes arrive.
      await page.getByText(t('church.travel.typical', { time: '' })).waitFor();
      await page.getByTestId('church-row').nth(2).click();
    },
  },
  { name: 'no-times', options: createOptions('saint-michael-zouk') },
  { name: 'no-contacts', options: createOptions('saint-nicholas-jounieh') },
  { name: 'arabic-name', options: createOptions('saint-joseph-maameltein') },
  { name: 'outdated', options: createOptions('patriarchal-church-bkerke') },
  { name: 'approximate', options: createOptions('our-lady-haret-sakher') },
  {
    name: 'approximate-directions',
    options: createOptions('our-lady-haret-sakher'),
    run: ({ page, t }) =>
      page.getByRole('button', { name: t('church.directions') }).click(),
  },
  {
    name: 'feast',
    options: { ...createOptions(), now: '2027-03-26T07:00:00+02:00' },
  },
  {
    name: 'no-reference-point',
    options: { ...createOptions(), permission: 'denied' },
  },
  {
    name: 'offline',
    options: createOptions(),
    async run({ app, page, t }) {
      await page.getByText(t('church.directions')).waitFor();
      await app.setConnected(false);
    },
  },
  {
    name: 'contact-failed',
    options: createOptions(),
    async run({ page, t }) {
      await page.evaluate(() => {
        window.preview.standIns.links.unsupportedPrefixes = ['tel:'];
      });
      await page.getByText(t('church.contacts.phone'), { exact: true }).click();
    },
  },
  { name: 'removed', options: createOptions('unknown') },
  { name: 'report', options: REPORT_OPTIONS },
  { name: 'report-invalid', options: REPORT_OPTIONS, run: sendReport },
  {
    name: 'report-failed',
    options: {
      ...REPORT_OPTIONS,
      routes: { 'POST /reports': { status: 502 } },
    },
    async run(context) {
      const { page, t } = context;
      await page
        .getByRole('textbox', { name: t('church.report.messageLabel') })
        .fill(t('church.report.placeholders.time'));
      await sendReport(context);
    },
  },
];
