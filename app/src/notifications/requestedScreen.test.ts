import { beforeEach, expect, test } from 'vitest';
import { admitLink, requestScreen, useRequestedScreen } from './requestedScreen';

const requested = () => useRequestedScreen.getState().screen;

beforeEach(() => useRequestedScreen.setState({ screen: null }));

test('a listed link waits as a request and never reaches the router', () => {
  expect(admitLink({ path: 'pomona://alerts?confirm=1', initial: false })).toBeNull();
  expect(requested()).toBe('/alerts');
});

test('an unlisted link starts the app on Fleet, and leaves a running app where it is', () => {
  const path = 'pomona://commands/1/confirm';
  expect(admitLink({ path, initial: true })).toBe('/');
  expect(admitLink({ path, initial: false })).toBeNull();
  expect(requested()).toBeNull();
});

test('a launch does not displace the notification that caused it', () => {
  requestScreen('/alerts');
  admitLink({ path: 'pomona:///', initial: true });
  expect(requested()).toBe('/alerts');
});
