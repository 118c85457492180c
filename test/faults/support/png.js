const { crc32, deflateSync } = require('node:zlib');

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_RGB = Buffer.from([8, 2, 0, 0, 0]);

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function buildChunk(type, data) {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/**
 * Builds a blank square PNG.
 *
 * @param {object} options
 * @param {number} options.edgePx The size of the pixel data.
 * @param {number} [options.declaredEdgePx] The size in the header.
 * @param {number} [options.profileBytes] The decompressed size of the colour profile.
 */
function buildPng({ edgePx, declaredEdgePx = edgePx, profileBytes = 1 }) {
  const edge = encodeUint32(declaredEdgePx);
  const profile = deflateSync(Buffer.alloc(profileBytes));
  const rowBytes = 1 + 3 * edgePx;
  return Buffer.concat([
    SIGNATURE,
    buildChunk('IHDR', Buffer.concat([edge, edge, EIGHT_BIT_RGB])),
    buildChunk('iCCP', Buffer.concat([Buffer.from('profile\0\0'), profile])),
    buildChunk('IDAT', deflateSync(Buffer.alloc(edgePx * rowBytes))),
    buildChunk('IEND', Buffer.alloc(0)),
  ]);
}

module.exports = { buildPng };
