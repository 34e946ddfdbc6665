"""The words that exports use for stored keys."""

# A reading's parameter key, its label and its WQX characteristic. Any other key is user text.
PARAMETERS = {
    "depth_to_water": ("Depth to water", "Depth, from below top of casing to water level"),
    "flow_rate": ("Flow", "Flow rate"),
    "ph": ("pH", "pH"),
    "conductance": ("Conductance", "Specific conductance"),
    "temperature": ("Temperature", "Temperature, water"),
    "dissolved_oxygen": ("Dissolved oxygen", "Dissolved oxygen (DO)"),
    "orp": ("ORP", "Oxidation reduction potential (ORP)"),
    "turbidity": ("Turbidity", "Turbidity"),
    "total_depth": ("Total well depth", ""),
    "oxygen_saturation": ("Oxygen saturation", "Dissolved oxygen saturation"),
    "dissolved_solids": ("Dissolved solids", "Total dissolved solids"),
    "salinity": ("Salinity", "Salinity"),
    "pid": ("PID headspace", ""),
}
IRREGULAR_LABELS = {
    "none": "Regular sample",
    "ms_msd": "MS/MSD",
    "relinquished_received": "Handed over",
}


def get_parameter_names(parameter: str) -> tuple[str, str]:
    """Returns the label and the WQX characteristic, which is empty when none is known."""
    return PARAMETERS.get(parameter, (parameter, ""))


def format_choice(key: str) -> str:
    return IRREGULAR_LABELS.get(key) or key.replace("_", " ").capitalize()
