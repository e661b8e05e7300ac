/** Runs in the page. A headless browser has no notifications that a test could see or tap. */
function replaceNotifications(permission) {
  window.Notification = class {
    static permission = permission;
    static shown = [];
    static async requestPermission() {
      return (Notification.permission = 'granted');
    }
    constructor(title, options) {
      Notification.shown.push(Object.assign(this, { title, ...options }));
    }
    close() {
      Notification.shown = Notification.shown.filter((other) => other !== this);
    }
  };
}

export async function openNotificationCenter(page, permission) {
  await page.addInitScript(replaceNotifications, permission);
  return {
    shown: () => page.evaluate(() => JSON.parse(JSON.stringify(Notification.shown))),
    /** Waits for a notification, then taps the oldest. */
    async tap() {
      await page.waitForFunction(() => Notification.shown.length > 0);
      await page.evaluate(() => Notification.shown[0].onclick());
    },
  };
}
