package webcast.engine.device

import webcast.engine.Engine
import java.io.File
import java.io.PrintWriter
import java.io.StringWriter
import java.lang.management.ManagementFactory
import java.util.spi.ToolProvider
import kotlin.test.Test
import kotlin.test.assertEquals

/** Covers what compiling against Java 8 (`-Xjdk-release` in `pom.xml`) accepts although Android 10 lacks it. */
class AndroidCompatibilityTest {
    /** Shows that the checks can fail. */
    private class IncompatibleSample {
        fun readUptime() = ManagementFactory.getRuntimeMXBean().uptime

        fun reverseList(values: ArrayList<Int>) = values.asIterable().reversed()
    }

    private val engineClasses = getClassFile(Engine::class.java).parentFile.walk().filter {
        it.extension == "class"
    }.toList()
    private val sampleClasses = listOf(getClassFile(IncompatibleSample::class.java))

    private fun getClassFile(type: Class<*>) = File(type.getResource("/${type.name.replace('.', '/')}.class")!!.toURI())

    private fun runJdkTool(name: String, options: List<String>, classFiles: List<File>): String {
        val output = StringWriter()
        val arguments = (options + classFiles.map { it.path }).toTypedArray()
        val exitCode = ToolProvider.findFirst(name).get().run(PrintWriter(output), PrintWriter(output), *arguments)
        check(exitCode == 0) { "$name exited with $exitCode: $output" }
        return output.toString()
    }

    private fun findUnavailablePackages(classFiles: List<File>) = PACKAGE_DEPENDENCY
        .findAll(runJdkTool("jdeps", listOf("-verbose:package"), classFiles))
        .map { it.groupValues[1] }
        .filter { it !in ANDROID_PACKAGES && !BUNDLED_PACKAGE.matches(it) }
        .toSet()

    private fun findRebindingCalls(classFiles: List<File>) = REBINDING_EXTENSION
        .findAll(runJdkTool("javap", listOf("-c", "-p"), classFiles))
        .map { it.groupValues[1] }
        .toSet()

    @Test
    fun `the engine uses only packages that the phone has`() {
        assertEquals(emptySet(), findUnavailablePackages(engineClasses))
    }

    @Test
    fun `a Java 8 package that Android lacks is detected`() {
        assertEquals(setOf("java.lang.management"), findUnavailablePackages(sampleClasses))
    }

    @Test
    fun `the engine calls no list extension that the phone build binds to an Android 15 method`() {
        assertEquals(emptySet(), findRebindingCalls(engineClasses))
    }

    @Test
    fun `a call to such an extension is detected`() {
        assertEquals(setOf("reversed"), findRebindingCalls(sampleClasses))
    }

    @Test
    fun `the shell names no list method of Android 15`() {
        val sources = File("modules/webcast/android/src").walk().filter { it.extension == "kt" }.toList()
        check(sources.isNotEmpty()) { "The shell's sources were not found" }
        assertEquals(emptyList(), sources.filter { SEQUENCED_METHOD in it.readText() })
    }

    private companion object {
        val PACKAGE_DEPENDENCY = Regex("""^\s+webcast\S*\s+->\s+(\S+)""", RegexOption.MULTILINE)
        val BUNDLED_PACKAGE = Regex("""(webcast\.engine|kotlin|okio|org\.jetbrains\.annotations)(\..+)?""")
        val REBINDING_EXTENSION = Regex("""kotlin/collections/CollectionsKt\.(removeFirst|removeLast|reversed):""")
        val SEQUENCED_METHOD = Regex("""\b((remove|get|add)(First|Last)|reversed)\(""")

        /** Add a package only if https://developer.android.com/reference/packages lists it at API level 29. */
        val ANDROID_PACKAGES = setOf(
            "java.io", "java.lang", "java.lang.invoke", "java.math", "java.net",
            "java.nio", "java.nio.channels", "java.nio.charset", "java.nio.file", "java.nio.file.attribute",
            "java.security", "java.security.cert", "java.security.spec", "java.text",
            "java.time", "java.time.format", "java.time.temporal",
            "java.util", "java.util.concurrent", "java.util.concurrent.atomic", "java.util.concurrent.locks",
            "java.util.function", "java.util.regex", "java.util.zip",
            "javax.crypto", "javax.crypto.spec", "javax.net", "javax.net.ssl",
        )
    }
}
