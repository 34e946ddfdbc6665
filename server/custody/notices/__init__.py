"""The email that tells a lab what a sealed cooler holds before it arrives."""
