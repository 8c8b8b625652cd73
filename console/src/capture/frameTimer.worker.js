// A hidden tab gets no animation frames and one timer a second. A worker's timers are not throttled.
self.onmessage = ({ data: intervalMs }) => setInterval(() => self.postMessage(null), intervalMs);
