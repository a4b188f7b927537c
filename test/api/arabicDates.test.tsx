import { buildChurch } from '../../dev/fake-server/builders';
import {
  pressControl,
  renderStaffScreen,
  waitForRequest,
} from '../support/staffScreens';
import { i18n } from '../../src/i18n/i18n';

test('a request from an Arabic screen has an ASCII date', async () => {
  const church = {
    ...buildChurch({ id: 'church', rules: [{}] }),
    published: true,
    hidden: false,
    version: 1,
    sourceUrl: null,
  };
  const app = await renderStaffScreen(
    { name: 'ScheduleEditor', params: { churchId: church.id } },
    {
      language: 'ar',
      now: '2027-10-09T18:00:00+03:00',
      routes: {
        'GET /staff/churches/{id}': { body: church },
        'POST /exceptions': { body: church },
      },
    },
  );
  await pressControl(i18n.t('scheduleEditor.tabs.preview'), 'radio');
  await pressControl(/10:00/);
  await pressControl(i18n.t('scheduleEditor.change.cancel'));
  const request = await waitForRequest(app, 'POST /exceptions');
  expect(request.body).toMatchObject({ date: '2027-10-10' });
});
