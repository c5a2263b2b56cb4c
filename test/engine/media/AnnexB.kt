package webcast.engine.media

import okio.Buffer
import okio.ByteString

fun joinAnnexB(nalUnits: List<ByteString>): ByteArray =
    Buffer().apply { nalUnits.forEach { writeInt(1).write(it) } }.readByteArray()

fun splitLengthPrefixed(data: ByteArray): List<ByteString> = buildList {
    val buffer = Buffer().write(data)
    while (!buffer.exhausted()) add(buffer.readByteString(buffer.readInt().toLong()))
}

/** The frame as an encoder gives it, without parameter sets. */
fun VideoFrame.toAnnexB(): ByteArray = joinAnnexB(splitLengthPrefixed(data))

/** The parameter sets as an encoder's codec-config buffer. */
fun VideoFormat.toAnnexB(): ByteArray = joinAnnexB(listOf(sps, pps))
