"""ISO 4217 exponents. Babel's precision follows CLDR, which differs for IQD, PKR and others."""

CURRENCIES_BY_SCALE = {
    0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF",
    3: "BHD IQD JOD KWD LYD OMR TND",
    4: "CLF UYW",
}
SCALE_BY_CURRENCY = {
    currency: scale for scale, codes in CURRENCIES_BY_SCALE.items() for currency in codes.split()
}


def get_currency_scale(currency: str) -> int:
    return SCALE_BY_CURRENCY.get(currency, 2)
