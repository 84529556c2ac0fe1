/** Ends every process of the page's browser at once, as a crash or a force-quit does. Resolves to when. */
export async function killBrowser(page) {
  const devtools = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
  const killedAt = Date.now();
  for (const { id } of processInfo) {
    try {
      process.kill(id, 'SIGKILL');
    } catch (error) {
      if (error.code !== 'ESRCH') throw error;
    }
  }
  return killedAt;
}
