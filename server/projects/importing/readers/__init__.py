import warnings

# fastkml warns at import without lxml, with which it would accept a truncated file.
warnings.filterwarnings("ignore", "Package `lxml` missing", module="fastkml")
