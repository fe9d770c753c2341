// Generated from server/openapi.json by `npm run api:generate`. Do not edit.

export const limits = {
  "CodeRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "CodeVerification": {
    "email": {
      "maxLength": 254
    }
  },
  "UserUpdate": {
    "displayName": {
      "minLength": 2,
      "maxLength": 30
    },
    "bio": {
      "minLength": 0,
      "maxLength": 300
    },
    "tasteTags": {
      "minItems": 3,
      "maxItems": 10
    },
    "lastLat": {
      "minimum": -90,
      "maximum": 90
    },
    "lastLng": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "PostInput": {
    "places": {
      "minItems": 1,
      "maxItems": 10
    },
    "dishes": {
      "maxItems": 20,
      "items": {
        "minLength": 1,
        "maxLength": 100
      }
    },
    "rating": {
      "minimum": 1,
      "maximum": 5
    },
    "body": {
      "minLength": 0,
      "maxLength": 2000
    },
    "photoKeys": {
      "minItems": 0,
      "maxItems": 10
    },
    "tagIds": {
      "minItems": 0,
      "maxItems": 20
    }
  },
  "PostPlaceInput": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "PostUpdate": {
    "places": {
      "minItems": 1,
      "maxItems": 10
    },
    "dishes": {
      "maxItems": 20,
      "items": {
        "minLength": 1,
        "maxLength": 100
      }
    },
    "rating": {
      "minimum": 1,
      "maximum": 5
    },
    "body": {
      "minLength": 0,
      "maxLength": 2000
    },
    "photoKeys": {
      "minItems": 0,
      "maxItems": 10
    },
    "tagIds": {
      "minItems": 0,
      "maxItems": 20
    }
  },
  "CommentInput": {
    "body": {
      "minLength": 1,
      "maxLength": 1000
    }
  },
  "SnapInput": {
    "caption": {
      "minLength": 0,
      "maxLength": 150
    },
    "tagIds": {
      "minItems": 0,
      "maxItems": 10
    }
  },
  "SnapUpdate": {
    "caption": {
      "minLength": 0,
      "maxLength": 150
    },
    "tagIds": {
      "minItems": 0,
      "maxItems": 10
    }
  },
  "StoryInput": {
    "title": {
      "minLength": 1,
      "maxLength": 100
    },
    "body": {
      "minLength": 1,
      "maxLength": 10000
    },
    "placeIds": {
      "minItems": 0,
      "maxItems": 10
    }
  },
  "StoryUpdate": {
    "title": {
      "minLength": 1,
      "maxLength": 100
    },
    "body": {
      "minLength": 1,
      "maxLength": 10000
    },
    "placeIds": {
      "minItems": 0,
      "maxItems": 10
    }
  },
  "BookmarkInput": {
    "note": {
      "minLength": 0,
      "maxLength": 10000
    }
  },
  "RowResolution": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "CollectionInput": {
    "title": {
      "minLength": 1,
      "maxLength": 60
    },
    "tagIds": {
      "minItems": 0,
      "maxItems": 10
    },
    "postIds": {
      "minItems": 0,
      "maxItems": 200
    }
  },
  "CollectionUpdate": {
    "title": {
      "minLength": 1,
      "maxLength": 60
    },
    "tagIds": {
      "minItems": 0,
      "maxItems": 10
    },
    "postIds": {
      "minItems": 0,
      "maxItems": 200
    }
  },
  "RouteInput": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "description": {
      "minLength": 0,
      "maxLength": 1000
    },
    "stops": {
      "minItems": 2,
      "maxItems": 12
    },
    "tagIds": {
      "minItems": 0,
      "maxItems": 10
    }
  },
  "RouteUpdate": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "description": {
      "minLength": 0,
      "maxLength": 1000
    },
    "stops": {
      "minItems": 2,
      "maxItems": 12
    },
    "tagIds": {
      "minItems": 0,
      "maxItems": 10
    }
  },
  "ReportInput": {
    "body": {
      "minLength": 0,
      "maxLength": 500
    }
  },
  "MeetupInput": {
    "seats": {
      "minimum": 2,
      "maximum": 8
    },
    "tagIds": {
      "minItems": 0,
      "maxItems": 10
    },
    "note": {
      "minLength": 0,
      "maxLength": 300
    }
  },
  "CrewInput": {
    "name": {
      "minLength": 1,
      "maxLength": 40
    },
    "description": {
      "minLength": 0,
      "maxLength": 500
    },
    "tagIds": {
      "minItems": 0,
      "maxItems": 10
    }
  },
  "CrewUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 40
    },
    "description": {
      "minLength": 0,
      "maxLength": 500
    },
    "tagIds": {
      "minItems": 0,
      "maxItems": 10
    }
  },
  "CrewSpotInput": {
    "note": {
      "minLength": 0,
      "maxLength": 200
    }
  },
  "OutingInput": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "OutingUpdate": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "GalleryInput": {
    "titles": {
      "en": {
        "minLength": 1,
        "maxLength": 60
      },
      "ko": {
        "minLength": 0,
        "maxLength": 60
      },
      "ja": {
        "minLength": 0,
        "maxLength": 60
      }
    },
    "descriptions": {
      "en": {
        "minLength": 0,
        "maxLength": 200
      },
      "ko": {
        "minLength": 0,
        "maxLength": 200
      },
      "ja": {
        "minLength": 0,
        "maxLength": 200
      }
    },
    "postIds": {
      "minItems": 0,
      "maxItems": 50
    }
  },
  "GalleryUpdate": {
    "titles": {
      "en": {
        "minLength": 1,
        "maxLength": 60
      },
      "ko": {
        "minLength": 0,
        "maxLength": 60
      },
      "ja": {
        "minLength": 0,
        "maxLength": 60
      }
    },
    "descriptions": {
      "en": {
        "minLength": 0,
        "maxLength": 200
      },
      "ko": {
        "minLength": 0,
        "maxLength": 200
      },
      "ja": {
        "minLength": 0,
        "maxLength": 200
      }
    },
    "postIds": {
      "minItems": 0,
      "maxItems": 50
    }
  },
  "GalleryOrder": {
    "galleryIds": {
      "minItems": 0,
      "maxItems": 100
    }
  },
  "FestivalInput": {
    "names": {
      "en": {
        "minLength": 1,
        "maxLength": 80
      },
      "ko": {
        "minLength": 0,
        "maxLength": 80
      },
      "ja": {
        "minLength": 0,
        "maxLength": 80
      }
    },
    "description": {
      "en": {
        "minLength": 1,
        "maxLength": 2000
      },
      "ko": {
        "minLength": 0,
        "maxLength": 2000
      },
      "ja": {
        "minLength": 0,
        "maxLength": 2000
      }
    },
    "address": {
      "minLength": 0,
      "maxLength": 200
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "PlaceSuggestionInput": {
    "note": {
      "minLength": 0,
      "maxLength": 300
    }
  },
  "PlaceCorrection": {
    "nameOriginal": {
      "minLength": 1,
      "maxLength": 100
    },
    "nameTranslations": {
      "en": {
        "minLength": 0,
        "maxLength": 100
      },
      "ko": {
        "minLength": 0,
        "maxLength": 100
      },
      "ja": {
        "minLength": 0,
        "maxLength": 100
      }
    },
    "position": {
      "lat": {
        "minimum": -90,
        "maximum": 90
      },
      "lng": {
        "minimum": -180,
        "maximum": 180
      }
    }
  },
  "ChatMessageInput": {
    "body": {
      "minLength": 1,
      "maxLength": 2000
    }
  }
} as const;
