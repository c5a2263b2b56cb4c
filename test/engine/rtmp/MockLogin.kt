package webcast.engine.rtmp

import okio.ByteString.Companion.encodeUtf8

private const val SALT = "c2Fs+/dA=="
private const val CHALLENGE = "Y2hhbA=="
private const val OPAQUE = "b3BhcQ=="

enum class LoginScheme(val authmod: String, val challengeQuery: String) {
    ADOBE_WITH_OPAQUE("adobe", "salt=$SALT&challenge=$CHALLENGE&opaque=$OPAQUE"),
    ADOBE_WITHOUT_OPAQUE("adobe", "salt=$SALT&challenge=$CHALLENGE"),
    LIMELIGHT("llnw", "nonce=$CHALLENGE"),
}

/** Plays one step of a challenge login, and receives the stream if the client has completed it. */
internal fun MockConnection.requireLogin(scheme: LoginScheme, username: String, password: String) {
    val query = (readConnect()["app"] as String).substringAfter('?', "")
    val fields = query.split('&').associate { it.substringBefore('=') to it.substringAfter('=') }
    val prefix = "[ AccessManager.Reject ] : [ authmod=${scheme.authmod} ] : "
    when {
        fields["authmod"] != scheme.authmod ->
            rejectConnect("[ AccessManager.Reject ] : [ code=403 need auth; authmod=${scheme.authmod} ] : ")
        fields["user"] != username -> rejectConnect("$prefix?reason=nosuchuser")
        "response" !in fields -> rejectConnect("$prefix?reason=needauth&user=$username&${scheme.challengeQuery}")
        fields["response"] != computeResponse(
            scheme,
            username,
            password,
            fields,
        ) -> rejectConnect("$prefix?reason=authfailed")
        else -> receiveStream()
    }
}

private fun computeResponse(
    scheme: LoginScheme,
    username: String,
    password: String,
    fields: Map<String, String>,
): String {
    fun hashText(text: String) = text.encodeUtf8().md5()
    val adobeHash = hashText(username + SALT + password).base64()
    return when (scheme) {
        LoginScheme.ADOBE_WITH_OPAQUE -> hashText(adobeHash + fields["opaque"] + fields["challenge"]).base64()
        LoginScheme.ADOBE_WITHOUT_OPAQUE -> hashText(adobeHash + CHALLENGE + fields["challenge"]).base64()
        LoginScheme.LIMELIGHT -> {
            val passwordHash = hashText("$username:live:$password").hex()
            val requestHash = hashText("publish:/live/_definst_").hex()
            hashText("$passwordHash:$CHALLENGE:${fields["nc"]}:${fields["cnonce"]}:auth:$requestHash").hex()
        }
    }
}
