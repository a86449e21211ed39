import { SPHERE_SCALE } from "./sphere";

/** Wraps an equirectangular texture on a lit sphere with a halo. `center` is in radians. */
export const GLOBE_SHADER = `
uniform shader surface;
uniform float2 textureSize;
uniform float size;
uniform float2 center;

const float PI = 3.14159265;
const float SPHERE_SCALE = ${SPHERE_SCALE};
const half3 HALO_COLOR = half3(0.36, 0.76, 0.81);
const half3 SHADOW_COLOR = half3(0.58, 0.66, 0.72);

half4 main(float2 position) {
  float radius = size * SPHERE_SCALE / 2.0;
  float2 point = float2(position.x - size / 2.0, size / 2.0 - position.y) / radius;
  float distanceFromCenter = length(point);

  float haloFalloff = 1.0 - saturate((distanceFromCenter - 1.0) / (1.0 / SPHERE_SCALE - 1.0));
  half4 halo = half4(HALO_COLOR, 1.0) * 0.45 * haloFalloff * haloFalloff * haloFalloff;
  float coverage = saturate((1.0 - distanceFromCenter) * radius * 1.5);
  if (coverage == 0.0) return halo;

  float3 normal = float3(point, sqrt(max(0.0, 1.0 - dot(point, point))));
  float north = normal.y * cos(center.y) + normal.z * sin(center.y);
  float forward = normal.z * cos(center.y) - normal.y * sin(center.y);
  float longitude = center.x + atan(normal.x, forward);
  float latitude = asin(clamp(north, -1.0, 1.0));
  float2 uv = float2(fract(longitude / (2.0 * PI) + 0.5), 0.5 - latitude / PI);
  half3 color = surface.eval(uv * textureSize).rgb;

  float light = saturate(dot(normal, normalize(float3(-0.35, 0.45, 0.82))) * 0.85 + 0.28);
  color *= mix(SHADOW_COLOR, half3(1.0), light);
  float rim = 1.0 - normal.z;
  color = mix(color, HALO_COLOR, 0.5 * rim * rim * rim);
  return mix(halo, half4(color, 1.0), coverage);
}
`;
