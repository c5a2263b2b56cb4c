import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { findProgram } from '../../../dev/prerequisites';

interface NamespaceHost {
  address: string;
  /** Runs a command on this host. Its network interface is `eth0`. */
  commandPrefix: string[];
}

interface NamespaceLink {
  client: NamespaceHost;
  server: NamespaceHost;
  /** While true, every packet is lost, a reset too, and neither side's sockets get an error. */
  setBlackholed(blackholed: boolean): void;
}

/** Runs `action` with two new network namespaces, joined only to each other. Needs root. */
export async function withNamespaceLink<Result>(
  action: (link: NamespaceLink) => Promise<Result>,
): Promise<Result> {
  const namespaces: string[] = [];
  function createNamespace(): string {
    const namespace = `webcast-${randomUUID()}`;
    runIpCommand(`netns add ${namespace}`);
    namespaces.push(namespace);
    return namespace;
  }

  try {
    const clientNamespace = createNamespace();
    const serverNamespace = createNamespace();
    runIpCommand(
      `-n ${clientNamespace} link add eth0 type veth peer eth0 netns ${serverNamespace}`,
    );
    const client = configureHost(clientNamespace, '192.0.2.1');
    const server = configureHost(serverNamespace, '192.0.2.2');
    // A host silently discards packets for an address that it does not have.
    const setBlackholed = (blackholed: boolean): void => {
      const operation = blackholed ? 'delete' : 'add';
      runIpCommand(`-n ${serverNamespace} address ${operation} ${server.address}/24 dev eth0`);
    };
    return await action({ client, server, setBlackholed });
  } finally {
    namespaces.forEach((namespace) => runIpCommand(`netns delete ${namespace}`));
  }
}

function configureHost(namespace: string, address: string): NamespaceHost {
  runIpCommand(`-n ${namespace} address add ${address}/24 dev eth0`);
  runIpCommand(`-n ${namespace} link set eth0 up`);
  runIpCommand(`-n ${namespace} link set lo up`);
  return { address, commandPrefix: [findProgram('ip'), 'netns', 'exec', namespace] };
}

function runIpCommand(commandLine: string): void {
  execFileSync(findProgram('ip'), commandLine.split(' '), { stdio: 'pipe' });
}
