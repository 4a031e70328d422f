import { setImmediate as nextTurn } from 'node:timers/promises';

/** Holds every request until the test decides its fate, so that any order of arrivals and losses can be played. */
export class Network {
  wires = [];

  constructor(private readonly serve) {}

  transportFor(tab) {
    return (request) => new Promise((resolve, reject) => this.wires.push({ tab, request, resolve, reject }));
  }

  /** Moves one wire a step: its request reaches the server, or its reply reaches the device. */
  async advance(wire) {
    if (!wire.reply) {
      wire.reply = await this.serve(wire.request);
      return;
    }
    this.remove(wire);
    wire.resolve(wire.reply);
  }

  drop(wire) {
    this.remove(wire);
    wire.reject(new Error('dropped'));
  }

  /** The device gives up, but the request may still arrive, long after others. */
  timeOut(wire) {
    wire.reject(new Error('timed out'));
    wire.tab = undefined;
  }

  of(tab) {
    return this.wires.find((wire) => wire.tab === tab);
  }

  /** Waits until the tab has finished syncing or is waiting on the network. */
  async settle(tab) {
    while (tab.running && !this.of(tab)) await nextTurn();
  }

  private remove(wire) {
    this.wires = this.wires.filter((other) => other !== wire);
  }
}
