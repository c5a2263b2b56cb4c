package webcast.engine.mpegts

import webcast.engine.media.Frame

/** The uplink passes frames to a publisher every 100 ms. */
internal fun splitIntoBatches(frames: List<Frame>) = frames.groupBy { it.timestampUs / 100_000 }.values

internal fun muxInBatches(
    frames: List<Frame>,
    streams: Set<ElementaryStream> = ElementaryStream.entries.toSet(),
): ByteArray {
    val muxer = TransportStreamMuxer(streams)
    return splitIntoBatches(frames).map(muxer::muxFrames).reduce(ByteArray::plus)
}
