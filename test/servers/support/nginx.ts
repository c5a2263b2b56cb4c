import { writeFileSync } from 'node:fs';
import path from 'node:path';

import getPort from 'get-port';

import { LOOPBACK_ADDRESS } from '../../../dev/network/link-model';
import { findProgram } from '../../../dev/prerequisites';
import {
  APPLICATION_NAME,
  PASSWORD,
  type ServerProgram,
  type ServerSettings,
  STREAM_KEY,
  USERNAME,
} from './server-program';

/** The location in Debian and Ubuntu. */
const MODULE_DIRECTORY = '/usr/lib/nginx/modules';
const TEMPORARY_PATH_NAMES = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** nginx-rtmp with an `on_publish` hook and otherwise its defaults. The stream module adds TLS. */
export async function configureNginx(settings: ServerSettings): Promise<ServerProgram> {
  const { protocol, address, port, directory, captureDirectory, loginRequired } = settings;
  const publicAddress = `${address}:${port}`;
  const rtmpAddress = protocol === 'rtmps' ? await findLoopbackAddress() : publicAddress;
  const hookAddress = await findLoopbackAddress();

  const loginCheck = `
    if ($arg_user != "${USERNAME}") { return 403; }
    if ($arg_pass != "${encodeURIComponent(PASSWORD)}") { return 403; }`;
  const tlsProxy = `
    stream {
      server {
        listen ${publicAddress} ssl;
        ssl_protocols TLSv1.2 TLSv1.3;
        ssl_certificate server.crt;
        ssl_certificate_key server.key;
        proxy_pass ${rtmpAddress};
      }
    }`;
  const configuration = `
    load_module ${MODULE_DIRECTORY}/ngx_rtmp_module.so;
    load_module ${MODULE_DIRECTORY}/ngx_stream_module.so;
    daemon off;
    master_process off; # One process, so that one signal suspends the server.
    pid nginx.pid;
    error_log stderr info;
    events {}
    rtmp {
      access_log off;
      server {
        listen ${rtmpAddress};
        application ${APPLICATION_NAME} {
          live on;
          notify_method get;
          on_publish http://${hookAddress}/;
          record all;
          record_path ${captureDirectory};
          record_unique on;
        }
      }
    }
    http {
      access_log off;
      ${TEMPORARY_PATH_NAMES.map((name) => `${name}_temp_path tmp;`).join(' ')}
      server {
        listen ${hookAddress};
        if ($arg_name != "${STREAM_KEY}") { return 403; }
        ${loginRequired ? loginCheck : ''}
        return 200;
      }
    }
    ${protocol === 'rtmps' ? tlsProxy : ''}`;
  writeFileSync(path.join(directory, 'nginx.conf'), configuration);

  const command = [findProgram('nginx'), '-e', 'stderr', '-p', directory, '-c', 'nginx.conf'];
  return { command, transport: 'tcp', port };
}

async function findLoopbackAddress(): Promise<string> {
  return `${LOOPBACK_ADDRESS}:${await getPort({ host: LOOPBACK_ADDRESS })}`;
}
