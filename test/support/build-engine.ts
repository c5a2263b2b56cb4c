export { buildEngine as default } from '../../dev/host/build-engine';
