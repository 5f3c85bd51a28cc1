/** Stands in for the browser's notifications, and lists those shown in `window.shown`. */
export const fakeNotifications = (page, permission) =>
  page.addInitScript((state) => {
    window.shown = [];
    window.Notification = class {
      static permission = state;
      static requestPermission = async () => (this.permission = state === 'default' ? 'granted' : state);
      constructor(title, { body }) {
        window.shown.push(`${title}: ${body}`);
        queueMicrotask(() => this.onshow?.());
      }
    };
  }, permission);
