package webcast.engine.rtmp

import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import org.junit.jupiter.params.provider.EnumSource
import webcast.engine.Parameters
import webcast.engine.uplink.UplinkFixture
import webcast.support.runFfmpeg
import webcast.support.splitArguments
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFalse

internal class ChallengeLoginTest : UplinkFixture() {
    private val login = mapOf("username" to "booth", "password" to "s3cret")

    @Test
    fun `the Adobe response matches one captured from FFmpeg`() {
        val app = answerChallenge("[ authmod=adobe ] : ?reason=needauth&salt=c2FsdA==&opaque=b3BhcQ==", "73ed4b11")

        assertEquals(
            "live?authmod=adobe&user=booth&challenge=73ed4b11&response=tW/1lrh7IzD0mEqQZCFhkg==&opaque=b3BhcQ==",
            app,
        )
    }

    @Test
    fun `the Limelight response matches one captured from FFmpeg`() {
        val app = answerChallenge("[ authmod=llnw ] : ?reason=needauth&nonce=abc123", "a292d0d3")

        assertContains(app, "&response=d68b02da9358d7dc27d1d393d3d4ecab")
    }

    @ParameterizedTest
    @EnumSource
    fun `FFmpeg logs in to the mock server`(scheme: LoginScheme) {
        val server = startServer { requireLogin(scheme, "booth", "s3cret") }

        runFfmpeg(
            *splitArguments("-f lavfi -i anullsrc -t 0.1 -c:a aac -f flv"),
            "rtmp://booth:s3cret@127.0.0.1:${server.port}/live/key",
        )

        assertContains(server.connections[2].commands.map { it.name }, "publish")
    }

    @ParameterizedTest
    @EnumSource
    fun `a login with punctuation and non-ASCII text goes live on the third connection`(scheme: LoginScheme) {
        val server = startServer { requireLogin(scheme, "बूथ@45", "p&ss=w#rd? %2F/é") }
        startFeed()

        connect(server.endpoint + mapOf("username" to "बूथ@45", "password" to "p&ss=w#rd? %2F/é"))
        waitUntilLive()

        assertEquals(3, server.connections.size)
        assertEquals(true, getStatus()["challenged"])
    }

    @ParameterizedTest
    @CsvSource("booth,wrong", "nobody,s3cret", ",")
    fun `a wrong or missing login is an explicit refusal`(username: String?, password: String?) {
        val server = startServer { requireLogin(LoginScheme.ADOBE_WITH_OPAQUE, "booth", "s3cret") }

        connect(server.endpoint + mapOf("username" to username, "password" to password))

        assertEquals(
            listOf("auth", "credentialsRejected", true),
            listOf("code", "cause", "challenged").map(waitForError()::get),
        )
    }

    @Test
    fun `a server that challenges without end gets three connections`() {
        val server = startServer {
            readConnect()
            rejectConnect(if (index == 0) "code=403 need auth" else "?reason=needauth&salt=a&challenge=b")
        }

        connect(server.endpoint + login)

        assertEquals("refused", waitForError()["cause"])
        assertEquals(3, server.connections.size)
    }

    @Test
    fun `a server that does not ask gets no credentials`() {
        val server = startServer()
        startFeed()

        connect(server.endpoint + login)
        waitUntilLive()

        val sentText = server.connections.single().commands.joinToString { it.arguments.toString() }
        assertFalse("user=" in sentText || "s3cret" in sentText, sentText)
    }

    private fun answerChallenge(description: String, nonce: String): String {
        val challengeLogin = ChallengeLogin(RtmpEndpoint(Parameters(startServer().endpoint + login))) { nonce }
        challengeLogin.answerRejection(description)
        return challengeLogin.appendQuery("live")
    }
}
