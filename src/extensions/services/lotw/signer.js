// RSA signatures with SHA-1. node-forge hashes and pads; the exponentiation is on BigInt, which is far faster with no JIT.

import forge from 'node-forge'

import { Problem } from '../../../tools/problem'

const { bytesToHex, encode64, hexToBytes } = forge.util

const bigIntOf = forgeNumber => BigInt(`0x${forgeNumber.toString(16)}`)

/** Returns `text => signature`, in base64. */
export function createSigner (privateKeyPem) {
  const key = forge.pki.privateKeyFromPem(privateKeyPem)
  const [n, e, p, q, dP, dQ, qInv] = [key.n, key.e, key.p, key.q, key.dP, key.dQ, key.qInv].map(bigIntOf)
  const [signModP, signModQ, verify] = [raiser(dP, p), raiser(dQ, q), raiser(e, n)]
  // With an exponent of one, forge's signature is the padded digest itself.
  const padder = forge.pki.setRsaPrivateKey(key.n, key.e, forge.jsbn.BigInteger.ONE)

  return function sign (text) {
    const paddedHex = bytesToHex(padder.sign(forge.md.sha1.create().update(text, 'utf8')))
    const padded = BigInt(`0x${paddedHex}`)
    const [modP, modQ] = [signModP(padded % p), signModQ(padded % q)]
    const signature = modQ + q * (((modP - modQ) * qInv % p + p) % p)
    // LoTW drops a file with a bad signature in silence, and a faulty one could give the key away.
    if (verify(signature) !== padded) throw new Problem('lotw.damagedKey')
    return encode64(hexToBytes(signature.toString(16).padStart(paddedHex.length, '0')))
  }
}

/** Returns `base => base ^ exponent mod modulus`. Hermes divides bit by bit, so products are reduced Barrett's way, by multiplying. */
function raiser (exponent, modulus) {
  const bits = exponent.toString(2)
  const shift = BigInt(2 * modulus.toString(2).length)
  const reciprocal = (1n << shift) / modulus

  function times (one, other) {
    const product = one * other
    const rest = product - (product * reciprocal >> shift) * modulus
    return rest < modulus ? rest : rest - modulus
  }

  return base => {
    let power = 1n
    for (const bit of bits) {
      power = times(power, power)
      if (bit === '1') power = times(power, base)
    }
    return power
  }
}
