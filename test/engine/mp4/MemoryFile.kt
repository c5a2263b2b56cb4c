package webcast.engine.mp4

import webcast.engine.media.Frame
import webcast.engine.record.DiskFile
import java.io.File
import java.nio.ByteBuffer

/** A file in memory. An operation replaces [bytes] with a new array, so earlier values serve as snapshots. */
class MemoryFile(var bytes: ByteArray = ByteArray(0)) : DiskFile {
    var readByteCount = 0L
        private set

    override val sizeBytes: Long get() = bytes.size.toLong()

    override fun read(position: Long, destination: ByteBuffer) {
        readByteCount += destination.remaining()
        destination.put(bytes, Math.toIntExact(position), destination.remaining())
    }

    override fun write(position: Long, source: ByteBuffer) {
        bytes = bytes.copyOf(maxOf(bytes.size, position.toInt() + source.remaining()))
        source.get(bytes, position.toInt(), source.remaining())
    }

    override fun truncate(sizeBytes: Long) {
        bytes = bytes.copyOf(sizeBytes.toInt())
    }

    override fun sync() = Unit

    override fun close() = Unit

    fun saveTo(directory: File): File = File.createTempFile("recording", ".mp4", directory).apply { writeBytes(bytes) }
}

/** About 100 ms. */
const val FRAMES_PER_SEGMENT = 8

/** Writes [frames] as the recorder does, with a sync after every tenth segment. */
internal fun writeSegments(file: DiskFile, frames: List<Frame>, onSegmentWritten: () -> Unit = {}): Mp4Writer {
    val writer = Mp4Writer(file, originUs = frames.take(FRAMES_PER_SEGMENT).minOf { it.presentationTimeUs })
    for ((index, segment) in frames.chunked(FRAMES_PER_SEGMENT).withIndex()) {
        writer.writeFrames(segment)
        if (index % 10 == 9) writer.syncedBytes = writer.sizeBytes
        onSegmentWritten()
    }
    return writer
}
