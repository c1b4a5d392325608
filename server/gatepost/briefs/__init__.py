"""Morning and evening briefs: content, schedule and delivery."""
