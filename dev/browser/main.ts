const MAX_PHONE_WIDTH = 700;

/** A phone-sized window shows the app. A wider one shows the panel, which embeds this page at phone size. */
async function mountPage(rootElement: HTMLElement): Promise<void> {
  if (window.innerWidth < MAX_PHONE_WIDTH) {
    const { mountApp } = await import('./app/mountApp');
    mountApp(rootElement);
  } else {
    const { mountPanel } = await import('./panel/mountPanel');
    await mountPanel(rootElement);
  }
}

mountPage(document.getElementById('root') as HTMLElement);
