# The hills as coarse [lng, lat] crest lines, for the map without open data. Heights and widths
# only shape the green tint; no contour or figure is derived from them.
- { id: nakkerd, height_m: 430, half_width_m: 1100,
    waypoints: [[98.312, 7.828], [98.313, 7.842], [98.309, 7.856], [98.316, 7.868], [98.32, 7.882]] }
- { id: bang-wad, height_m: 300, half_width_m: 900,
    waypoints: [[98.32, 7.892], [98.33, 7.872], [98.343, 7.874], [98.352, 7.882]] }
- { id: tri-trang, height_m: 230, half_width_m: 800,
    waypoints: [[98.274, 7.882], [98.281, 7.872], [98.295, 7.868], [98.306, 7.864]] }
- { id: kata-hills, height_m: 270, half_width_m: 850,
    waypoints: [[98.318, 7.814], [98.312, 7.806], [98.301, 7.792], [98.294, 7.784]] }
- { id: kamala, height_m: 470, half_width_m: 1400,
    waypoints: [[98.299, 7.968], [98.312, 7.964], [98.32, 7.95], [98.316, 7.936], [98.299, 7.931]] }
- { id: kamala-headland, height_m: 240, half_width_m: 800,
    waypoints: [[98.296, 7.929], [98.282, 7.931], [98.267, 7.937]] }
- { id: patong-hill, height_m: 240, half_width_m: 700,
    waypoints: [[98.314, 7.93], [98.316, 7.912], [98.32, 7.894]] }
- { id: kathu-north, height_m: 330, half_width_m: 950,
    waypoints: [[98.324, 7.95], [98.34, 7.95], [98.353, 7.956]] }
- { id: phanthurat, height_m: 280, half_width_m: 700,
    waypoints: [[98.356, 7.922], [98.362, 7.93], [98.368, 7.938]] }
- { id: to-sae, height_m: 240, half_width_m: 600,
    waypoints: [[98.397, 7.897], [98.402, 7.908], [98.404, 7.922]] }
- { id: phra-thaeo, height_m: 390, half_width_m: 1150,
    waypoints: [[98.367, 8.072], [98.377, 8.06], [98.381, 8.046], [98.376, 8.036], [98.385, 8.022], [98.38, 8.008]] }
- { id: nai-thon, height_m: 270, half_width_m: 950,
    waypoints: [[98.284, 8.073], [98.289, 8.054], [98.302, 8.048]] }
- { id: sakhu, height_m: 190, half_width_m: 800, waypoints: [[98.312, 8.073], [98.324, 8.079]] }
- { id: ao-po, height_m: 210, half_width_m: 650, waypoints: [[98.421, 8.082], [98.428, 8.089]] }
- { id: panwa, height_m: 190, half_width_m: 650,
    waypoints: [[98.383, 7.834], [98.389, 7.824], [98.394, 7.82]] }
- { id: ko-lon, height_m: 260, half_width_m: 650, waypoints: [[98.364, 7.787], [98.378, 7.786]] }
