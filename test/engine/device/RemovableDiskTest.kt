package webcast.engine.device

import org.junit.jupiter.api.io.TempDir
import webcast.engine.record.Disk
import webcast.engine.record.DiskFile
import webcast.engine.record.SystemDisk
import java.io.File
import java.io.FileNotFoundException
import java.nio.ByteBuffer
import java.nio.channels.ClosedChannelException
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

class RemovableDiskTest {
    @TempDir
    lateinit var directory: File

    private val file get() = File(directory, "fragment.mp4")
    private var descriptorCount = 0

    private val countingDisk = object : Disk {
        override fun openFile(file: File): DiskFile {
            val systemFile = SystemDisk.openFile(file)
            descriptorCount++
            return object : DiskFile by systemFile {
                override fun close() {
                    descriptorCount--
                    systemFile.close()
                }
            }
        }
    }

    private fun openFile(isRemovable: Boolean = true) = RemovableDisk(countingDisk) { isRemovable }.openFile(file)

    private fun DiskFile.writeText(position: Long, text: String) = write(position, ByteBuffer.wrap(text.toByteArray()))

    @Test
    fun `a file on a card holds no descriptor after a write and a sync`() {
        val diskFile = openFile()
        diskFile.writeText(0, "data")
        diskFile.sync()
        assertEquals(0, descriptorCount)
    }

    @Test
    fun `a file on internal storage keeps its descriptor`() {
        openFile(isRemovable = false).use { diskFile ->
            diskFile.writeText(0, "data")
            assertEquals(1, descriptorCount)
        }
    }

    @Test
    fun `writes and a truncation change the same file`() {
        openFile().use { diskFile ->
            diskFile.writeText(0, "free data tail")
            diskFile.writeText(0, "moof")
            diskFile.truncate(9)
        }
        assertEquals("moof data", file.readText())
    }

    @Test
    fun `a read returns what was written`() {
        val content = ByteBuffer.allocate(4)
        openFile().use { diskFile ->
            diskFile.writeText(0, "data")
            diskFile.read(0, content)
        }
        assertEquals("data", content.array().decodeToString())
    }

    @Test
    fun `close releases the descriptor of a read`() {
        file.writeText("data")
        openFile().use { it.read(0, ByteBuffer.allocate(4)) }
        assertEquals(0, descriptorCount)
    }

    @Test
    fun `a write fails after the file has disappeared`() {
        val diskFile = openFile()
        file.delete()
        assertFailsWith<FileNotFoundException> { diskFile.writeText(100, "data") }
    }

    @Test
    fun `a write fails after close`() {
        val diskFile = openFile()
        diskFile.close()
        assertFailsWith<ClosedChannelException> { diskFile.writeText(0, "data") }
    }
}
