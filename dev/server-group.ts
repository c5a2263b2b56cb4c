interface Server {
  close(): Promise<void>;
}

/** Servers that run and stop together. */
export class ServerGroup {
  private readonly servers: Server[] = [];

  /** If `startup` rejects, closes the servers added so far and rethrows. */
  async addServer<Started extends Server | null>(startup: Promise<Started>): Promise<Started> {
    try {
      const server = await startup;
      if (server !== null) this.servers.push(server);
      return server;
    } catch (error) {
      await this.closeServers();
      throw error;
    }
  }

  async closeServers(): Promise<void> {
    await Promise.all(this.servers.splice(0).map((server) => server.close()));
  }
}
