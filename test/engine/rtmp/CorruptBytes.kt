package webcast.engine.rtmp

import kotlin.random.Random

/** Overwrites a few of [bytes], often with a small value such as a type marker, and sometimes cuts off the end. */
fun corruptBytes(bytes: ByteArray, random: Random): ByteArray {
    val corrupted = bytes.copyOf(if (random.nextInt(4) == 0) random.nextInt(1, bytes.size) else bytes.size)
    repeat(random.nextInt(1, 6)) {
        corrupted[random.nextInt(corrupted.size)] = random.nextInt(if (random.nextBoolean()) 21 else 256).toByte()
    }
    return corrupted
}
